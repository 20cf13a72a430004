export const identify = {
  rejections: {
    unnamedFile: 'One file',
    notImage: '{{name}} isn’t a photo. Spoorbook takes photos such as JPEG, PNG or WebP.',
    unreadable: '{{name}} couldn’t be opened. The file may be damaged.',
    unsupportedFormat:
      '{{name}} is in {{format}} format, which can’t be opened here. Save it as a JPEG and try again.',
    tooSmall: '{{name}} is too small. A photo needs at least {{minPixels}} pixels on each side.',
    tooLarge: '{{name}} is too large. A photo can be up to {{maxMegabytes}} MB.',
    overLimit_one: 'There was no room for {{count}} more file.',
    overLimit_other: 'There was no room for {{count}} more files.',
  },
} as const;
