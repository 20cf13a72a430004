import * as photoFiles from '~/platform/photoFiles';
import * as sqlite from '~/platform/sqlite';
import * as wipeMarkers from '~/platform/wipeMarkers';

const INTERRUPTION_ERROR = new Error('The process was interrupted');

let remainingWriteCount = Infinity;

function guardWrite<Arguments extends unknown[], Result>(
  write: (...writeArguments: Arguments) => Promise<Result>,
) {
  return async (...writeArguments: Arguments) => {
    remainingWriteCount -= 1;
    if (remainingWriteCount < 0) {
      throw INTERRUPTION_ERROR;
    }
    return write(...writeArguments);
  };
}

/** Routes every write to a file or to SQLite through the counter of `runInterrupted`. */
export function instrumentWrites(): void {
  const { writePhotoFile, deletePhotoFile } = photoFiles;
  const { createWipeMarker, deleteWipeMarker } = wipeMarkers;
  const { openSqliteConnection } = sqlite;
  jest.spyOn(photoFiles, 'writePhotoFile').mockImplementation(guardWrite(writePhotoFile));
  jest.spyOn(photoFiles, 'deletePhotoFile').mockImplementation(guardWrite(deletePhotoFile));
  jest.spyOn(wipeMarkers, 'createWipeMarker').mockImplementation(guardWrite(createWipeMarker));
  jest.spyOn(wipeMarkers, 'deleteWipeMarker').mockImplementation(guardWrite(deleteWipeMarker));
  jest.spyOn(sqlite, 'openSqliteConnection').mockImplementation(async (fileName) => {
    const { query, execute, deleteFile } = await openSqliteConnection(fileName);
    return {
      query,
      // SQLite rolls back the open transaction of a killed process by itself.
      execute: (sql, parameters) =>
        (sql === 'ROLLBACK' ? execute : guardWrite(execute))(sql, parameters),
      deleteFile: guardWrite(deleteFile),
    };
  });
}

/**
 * Simulates a killed process: after `writeCount` writes, every later write of `operation` fails,
 * including those of its cleanup code. Resolves to false if `operation` completed before that.
 */
export async function runInterrupted(writeCount: number, operation: () => Promise<unknown>) {
  remainingWriteCount = writeCount;
  try {
    await operation();
    return false;
  } catch (error) {
    expect(error).toBe(INTERRUPTION_ERROR);
    return true;
  } finally {
    remainingWriteCount = Infinity;
  }
}
