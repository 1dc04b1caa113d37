/** Names the tests that Jest skipped, which its own summary only counts. */
module.exports = class SkipReporter {
  onRunComplete(_, { testResults }) {
    const skipped = testResults
      .flatMap(file => file.testResults)
      .filter(test => test.status === 'pending' && test.fullName.includes('[records]'));
    for (const test of skipped) console.log(`Skipped for want of ../shared/records: ${test.fullName}`);
  }
};
