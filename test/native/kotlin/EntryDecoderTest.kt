import expo.modules.vaultnative.core.EntryDecoder
import java.io.ByteArrayOutputStream
import java.util.zip.CRC32
import java.util.zip.Deflater
import java.util.zip.DeflaterOutputStream
import kotlin.random.Random
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals
import kotlin.test.assertNull

private fun deflateBytes(content: ByteArray): ByteArray {
  val output = ByteArrayOutputStream()
  DeflaterOutputStream(output, Deflater(6, true)).use { it.write(content) }
  return output.toByteArray()
}

fun testEntryDecoder() {
  runTest("EntryDecoder inflates with any input and output length, as its adapter calls it") {
    val content = Random(1).nextBytes(70_000) + ByteArray(130_000)
    val expectedCrc32 = CRC32().apply { update(content) }.value
    for ((inputLength, maxLength) in listOf(1 to 4096, 500_000 to 1, 999 to 1000, 7 to 200_000)) {
      EntryDecoder().use { decoder ->
        val output = ByteArrayOutputStream()
        for (chunk in deflateBytes(content).asList().chunked(inputLength)) {
          var input = chunk.toByteArray()
          do {
            val bytes = decoder.inflateBytes(input, maxLength)!!
            output.write(bytes)
            input = ByteArray(0)
          } while (bytes.size == maxLength)
        }
        assertContentEquals(content, output.toByteArray())
        assertEquals(expectedCrc32, decoder.getCrc32())
      }
    }
  }

  runTest("EntryDecoder gives the check value of CRC-32 for stored bytes") {
    EntryDecoder().use { decoder ->
      listOf("1234", "56789").forEach { decoder.addStoredBytes(it.toByteArray()) }
      assertEquals(0xcbf43926, decoder.getCrc32())
    }
  }

  runTest("EntryDecoder returns null for a reserved block type") {
    EntryDecoder().use { assertNull(it.inflateBytes(byteArrayOf(7, 0, 0), 100)) }
  }
}
