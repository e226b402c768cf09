import { jest } from '@jest/globals';
import { fakeFiles } from './fake-file-system';

const SOURCE_SIZE = { width: 3024, height: 4032 };

/** Treats every source as a portrait photo, and saves the text `<sourceUri> as <format>` to the cache. */
function manipulate(sourceUri: string, { maxWidth, maxHeight }: { maxWidth: number; maxHeight: number }) {
  const scale = Math.min(1, maxWidth / SOURCE_SIZE.width, maxHeight / SOURCE_SIZE.height);
  const size = { width: Math.round(SOURCE_SIZE.width * scale), height: Math.round(SOURCE_SIZE.height * scale) };

  function saveAsync({ format }: { format: string }) {
    fakeFiles.set('/cache/output', `${sourceUri} as ${format}`);
    return Promise.resolve({ uri: 'file:///cache/output', ...size });
  }

  return { renderAsync: () => Promise.resolve({ saveAsync, release: jest.fn() }), release: jest.fn() };
}

jest.doMock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
