import { Component } from 'react';
import { View } from 'react-native';

import { createImageFile } from './images';

// The part of expo-camera that the app uses.

export const Camera = {
  getCameraPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
};

export class CameraView extends Component<{ onCameraReady: () => void }> {
  componentDidMount() {
    this.props.onCameraReady();
  }

  takePictureAsync() {
    return createImageFile();
  }

  render() {
    return <View testID="camera-preview" />;
  }
}
