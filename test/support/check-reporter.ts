/** Results of a suite that runs outside Jest and Playwright. */
export const resultCounts = { passed: 0, failed: 0 };

export function reportFailure(title: string, error: unknown): void {
  resultCounts.failed++;
  console.log(`FAIL ${title}\n${String(error).replace(/^/gm, '     ')}`);
}

export async function runAndReport(title: string, runCheck: () => unknown): Promise<void> {
  try {
    await runCheck();
    resultCounts.passed++;
    console.log(`ok   ${title}`);
  } catch (error) {
    reportFailure(title, error);
  }
}

/** Returns the exit code, which is 1 also if nothing ran. */
export function reportTotals(): number {
  const { passed, failed } = resultCounts;
  console.log(`${passed} passed, ${failed} failed`);
  return failed === 0 && passed > 0 ? 0 : 1;
}
