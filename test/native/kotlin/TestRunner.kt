import java.util.concurrent.CompletableFuture
import java.util.concurrent.TimeUnit
import kotlin.concurrent.thread

/** A daemon thread, so that a deadlocked test cannot keep the process alive. */
fun <Value> startTask(task: () -> Value): CompletableFuture<Result<Value>> {
  val future = CompletableFuture<Result<Value>>()
  thread(isDaemon = true) { future.complete(runCatching(task)) }
  return future
}

/** Prints `title`, a tab and the result, which kotlin.check.ts reads. */
fun runTest(title: String, body: () -> Unit) {
  val error = runCatching { startTask(body).get(20, TimeUnit.SECONDS).getOrThrow() }
    .exceptionOrNull()
  println("$title\t${error?.toString()?.replace(Regex("\\s+"), " ") ?: "passed"}")
}

fun main() {
  testHandleTable()
  testStorageErrors()
  testMediaRegistry()
  testBufferedMediaReader()
  testAlignedRange()
  testPixelSize()
  testEntryDecoder()
}
