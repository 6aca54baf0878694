import expo.modules.vaultnative.core.PixelSize
import kotlin.random.Random
import kotlin.test.assertEquals
import kotlin.test.assertTrue

fun testPixelSize() {
  runTest("PixelSize scales as the MediaDecoder port states") {
    assertEquals(PixelSize(400, 300), PixelSize(4000, 3000).limitPixelCount(120_000))
    assertEquals(PixelSize(40, 30), PixelSize(40, 30).limitPixelCount(120_000))
    assertEquals(PixelSize(400, 300), PixelSize(40, 30).scaleToPixelCount(120_000))
    assertEquals(PixelSize(1000, 1), PixelSize(10_000, 1).limitPixelCount(100))
  }

  runTest("PixelSize subsamples a 200-megapixel photo, and never below the target") {
    val size = PixelSize(16_320, 12_240)
    assertEquals(16, size.getSampleSize(100_000))
    assertEquals(4, size.getSampleSize(12_000_000))
    assertEquals(1, size.getSampleSize(52_000_000))
    assertEquals(1, PixelSize(10, 10).getSampleSize(1L shl 53))
  }

  runTest("PixelSize reaches the target in steps that at most halve an edge") {
    val random = Random(1)
    repeat(5000) {
      var size = PixelSize(random.nextInt(1, 9000), random.nextInt(1, 9000))
      val target = size.limitPixelCount(random.nextLong(1, 2_000_000))
      while (size != target) {
        val step = size.getReductionStep(target)
        assertTrue(step != size && 2 * step.width >= size.width && 2 * step.height >= size.height)
        size = step
      }
    }
  }
}
