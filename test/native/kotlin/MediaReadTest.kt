import expo.modules.vaultnative.core.BufferedMediaReader
import expo.modules.vaultnative.core.MediaEntry
import expo.modules.vaultnative.core.MediaRegistry
import expo.modules.vaultnative.core.ReadRequest
import java.io.IOException
import java.util.concurrent.LinkedBlockingQueue
import kotlin.random.Random
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertIs
import kotlin.test.assertTrue

/** Longer than the runner's timeout, so that a read that only times out fails its test. */
private const val READ_TIMEOUT_MS = 600_000L

private class RegistryFixture(timeoutMs: Long = READ_TIMEOUT_MS) {
  val registry = MediaRegistry(timeoutMs)
  val requests = LinkedBlockingQueue<ReadRequest>()

  init {
    for (uri in listOf("a", "b")) {
      registry.addEntry(uri, MediaEntry("video/mp4", 100, requests::put))
    }
  }

  fun startRead(uri: String) = startTask { registry.readBytes(uri, 0, 2) } to requests.take()
}

fun testMediaRegistry() {
  runTest("MediaRegistry fails only the revoked URI's reads, and zeroes a late answer") {
    with(RegistryFixture()) {
      val (revokedRead, revokedRequest) = startRead("a")
      val (otherRead, otherRequest) = startRead("b")
      registry.revokeUri("a")
      assertIs<IOException>(revokedRead.get().exceptionOrNull())
      assertFailsWith<IOException> { registry.readBytes("a", 0, 2) }
      val lateAnswer = byteArrayOf(7, 7)
      registry.answerRead(revokedRequest.requestId, lateAnswer)
      assertContentEquals(ByteArray(2), lateAnswer)
      registry.answerRead(otherRequest.requestId, byteArrayOf(1, 2))
      assertContentEquals(byteArrayOf(1, 2), otherRead.get().getOrThrow())
    }
  }

  runTest("MediaRegistry fails every pending read on revokeAllUris") {
    with(RegistryFixture()) {
      val reads = listOf("a", "a", "b").map { startRead(it).first }
      registry.revokeAllUris()
      reads.forEach { assertIs<IOException>(it.get().exceptionOrNull()) }
    }
  }

  runTest("MediaRegistry fails a refused, short or unanswered read") {
    for (answer in listOf(null, ByteArray(1))) {
      with(RegistryFixture()) {
        val (read, request) = startRead("a")
        registry.answerRead(request.requestId, answer)
        assertIs<IOException>(read.get().exceptionOrNull())
      }
    }
    assertFailsWith<IOException> { RegistryFixture(timeoutMs = 1).registry.readBytes("a", 0, 2) }
  }
}

private class ReaderFixture(sizeBytes: Long) {
  val registry = MediaRegistry(READ_TIMEOUT_MS)
  val reader = BufferedMediaReader(registry, "a", 1000)
  val answers = ArrayList<ByteArray>()

  init {
    val entry = MediaEntry("video/mp4", sizeBytes) { request ->
      check(request.offset + request.length <= sizeBytes)
      answers.add(createContent(request.offset, request.length))
      registry.answerRead(request.requestId, answers.last())
    }
    registry.addEntry("a", entry)
  }
}

private fun createContent(offset: Long, length: Int) =
  ByteArray(length) { ((offset + it) % 251).toByte() }

fun testBufferedMediaReader() {
  runTest("BufferedMediaReader reads any range around the end of a 6 GiB video") {
    val sizeBytes = 6L shl 30
    val random = Random(1)
    with(ReaderFixture(sizeBytes)) {
      repeat(2000) {
        val offset = sizeBytes - random.nextLong(-100, 5000)
        val target = ByteArray(random.nextInt(1, 1500))
        val expectedCount = (sizeBytes - offset).toInt().coerceIn(0, target.size)
        val byteCount = reader.readRange(offset, target.size, target)
        assertContentEquals(createContent(offset, expectedCount), target.copyOf(byteCount))
      }
    }
  }

  runTest("BufferedMediaReader reads ahead, zeroes its buffers and stops on revocation") {
    with(ReaderFixture(3000)) {
      repeat(30) { reader.readRange(it * 100L, 100, ByteArray(100)) }
      assertEquals(3, answers.size)
      registry.revokeUri("a")
      assertFailsWith<IOException> { reader.readRange(2900, 100, ByteArray(100)) }
      reader.clearBuffer()
      assertTrue(answers.all { it.contentEquals(ByteArray(1000)) })
    }
  }
}
