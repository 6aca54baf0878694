import expo.modules.vaultnative.core.HandleTable
import expo.modules.vaultnative.core.StorageException
import java.io.Closeable
import java.io.IOException
import java.util.concurrent.CountDownLatch
import java.util.concurrent.atomic.AtomicInteger
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertNotEquals

private class FakeResource : Closeable {
  val closeCount = AtomicInteger()

  override fun close() {
    closeCount.incrementAndGet()
    throw IOException("close failed: EIO (I/O error)")
  }
}

private fun getErrorCode(table: HandleTable<FakeResource>, handle: Int): String =
  assertFailsWith<StorageException> { table.useResource(handle) {} }.code.value

fun testHandleTable() {
  runTest("HandleTable closes a resource once and never reuses its handle") {
    val table = HandleTable<FakeResource>()
    val resource = FakeResource()
    val handle = table.addResource(resource, null)
    assertFailsWith<IllegalStateException> { table.useResource(handle) { error("read failed") } }
    repeat(2) { table.closeHandle(handle) }
    assertEquals(1, resource.closeCount.get())
    assertNotEquals(handle, table.addResource(FakeResource(), null))
    assertEquals("ioError", getErrorCode(table, handle))
  }

  runTest("HandleTable closes only the ejected volume's resources") {
    val table = HandleTable<FakeResource>()
    val resources = List(3) { FakeResource() }
    val handles = resources.zip(listOf("AB12-CD34", "0000-1111", null), table::addResource)
    table.closeVolume("ab12-cd34")
    assertEquals(listOf(1, 0, 0), resources.map { it.closeCount.get() })
    assertEquals("driveRemoved", getErrorCode(table, handles[0]))
    table.closeAll()
    assertEquals(listOf(1, 1, 1), resources.map { it.closeCount.get() })
  }

  runTest("HandleTable closes the resources of every volume on a detach") {
    val table = HandleTable<FakeResource>()
    val resources = List(3) { FakeResource() }
    val handles = resources.zip(listOf("AB12-CD34", "0000-1111", null), table::addResource)
    val onDetach: () -> Unit = table::closeAllVolumes
    onDetach()
    assertEquals(listOf(1, 1, 0), resources.map { it.closeCount.get() })
    assertEquals("driveRemoved", getErrorCode(table, handles[1]))
  }

  runTest("HandleTable closes a volume's resource on EIO and ENODEV only") {
    val cases = listOf(
      Triple("AB12-CD34", "EIO (I/O error)", 1),
      Triple("AB12-CD34", "ENODEV (No such device)", 1),
      Triple("AB12-CD34", "ENOSPC (No space left on device)", 0),
      Triple("AB12-CD34", "EINVAL (Invalid argument)", 0),
      Triple(null, "EIO (I/O error)", 0),
    )
    for ((volumeId, errno, expectedCount) in cases) {
      val table = HandleTable<FakeResource>()
      val resource = FakeResource()
      val handle = table.addResource(resource, volumeId)
      assertFailsWith<IOException> {
        table.useResource(handle) { throw IOException("pwrite failed: $errno") }
      }
      assertEquals(expectedCount, resource.closeCount.get(), "$volumeId $errno")
    }
  }

  runTest("HandleTable defers a close until the running call returns, without blocking") {
    val table = HandleTable<FakeResource>()
    val resource = FakeResource()
    val handle = table.addResource(resource, "AB12-CD34")
    val started = CountDownLatch(1)
    val released = CountDownLatch(1)
    val call = startTask {
      table.useResource(handle) {
        started.countDown()
        released.await()
      }
    }
    started.await()
    table.closeVolume("AB12-CD34")
    assertEquals(0, resource.closeCount.get())
    assertEquals("driveRemoved", getErrorCode(table, handle))
    released.countDown()
    call.get().getOrThrow()
    assertEquals(1, resource.closeCount.get())
  }
}
