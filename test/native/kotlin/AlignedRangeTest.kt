import expo.modules.vaultnative.core.AlignedRange
import expo.modules.vaultnative.core.DIRECT_BLOCK_BYTES
import java.nio.ByteBuffer
import kotlin.random.Random
import kotlin.test.assertEquals

private val BOUNDARY_VALUES = listOf(0, 1, 4095, 4096, 4097, 8192, 20_000)

/** Reads at most two blocks per call, and refuses misalignment as O_DIRECT does. */
private fun readDirect(content: ByteArray, offset: Int, length: Int): ByteArray {
  val range = AlignedRange(offset.toLong(), length)
  val buffer = ByteBuffer.allocate(range.alignedLength)
  return range.readBytes(buffer) { fileOffset ->
    val startIndex = fileOffset.toInt()
    for (value in listOf(startIndex, buffer.position(), buffer.remaining())) {
      assertEquals(0, value % DIRECT_BLOCK_BYTES)
    }
    val bytes = content.drop(startIndex).take(minOf(buffer.remaining(), 2 * DIRECT_BLOCK_BYTES))
    buffer.put(bytes.toByteArray())
    bytes.size
  }
}

fun testAlignedRange() {
  runTest("AlignedRange serves any range with aligned reads only") {
    for (content in BOUNDARY_VALUES.map { Random(it).nextBytes(it) }) {
      for (offset in BOUNDARY_VALUES) {
        for (length in BOUNDARY_VALUES) {
          val expectedBytes = content.drop(offset).take(length)
          assertEquals(expectedBytes, readDirect(content, offset, length).toList())
        }
      }
    }
  }
}
