import expo.modules.vaultnative.core.toStorageException
import java.io.FileNotFoundException
import java.io.IOException
import kotlin.test.assertEquals
import kotlin.test.assertFalse

private val ERROR_CASES = listOf(
  Exception("pwrite failed: ENOSPC (No space left on device)") to "driveFull",
  Exception("pwrite failed: EDQUOT (Quota exceeded)") to "driveFull",
  Exception("pwrite failed: EFBIG (File too large)") to "fileTooLarge",
  Exception("fsync failed: EIO (I/O error)") to "ioError",
  Exception("pread failed: ENOTCONN (Transport endpoint is not connected)") to "driveRemoved",
  Exception("open failed: EEXIST (File exists)") to "alreadyExists",
  IOException("secret", Exception("pread failed: ENODEV (No such device)")) to "driveRemoved",
  FileNotFoundException("/secret: open failed: EROFS (Read-only file system)") to "readOnly",
  FileNotFoundException("/secret: open failed: EIO (I/O error)") to "ioError",
  FileNotFoundException("/secret: open failed: EACCES (Permission denied)") to "ioError",
  FileNotFoundException("open failed: ENOENT (No such file or directory)") to "notFound",
  FileNotFoundException("Missing file for secret") to "notFound",
  FileNotFoundException("/secret failed: ENOSPC (x): open failed: EIO (I/O error)") to "ioError",
  IllegalStateException("secret: java.io.IOException: No space left on device") to "driveFull",
  IllegalArgumentException("Failed to determine if secret is child of root") to "ioError",
  SecurityException("Permission Denial: secret") to "accessRevoked",
  NullPointerException() to "ioError",
)

fun testStorageErrors() {
  runTest("toStorageException maps errno values and exception classes") {
    for ((error, expectedCode) in ERROR_CASES) {
      assertEquals(expectedCode, toStorageException(error).code.value, error.toString())
    }
  }

  runTest("toStorageException leaves file names out of its message") {
    for ((error, _) in ERROR_CASES) {
      assertFalse("secret" in toStorageException(error).stackTraceToString(), error.toString())
    }
  }
}
