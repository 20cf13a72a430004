jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async () => undefined),
  getSharedPayloads: jest.fn(() => []),
  getResolvedSharedPayloadsAsync: jest.fn(async () => []),
  clearSharedPayloads: jest.fn(),
}));
