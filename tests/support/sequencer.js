const Sequencer = require('@jest/test-sequencer').default;

function isScreenTest(test) {
  return test.path.includes('/tests/screens/');
}

/**
 * With an empty cache, screen test files that start together each transform the same modules.
 * This order runs one file of each screen project beside the other projects, so that it fills the cache.
 */
module.exports = class CacheWarmingSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(isScreenTest);
    const firstScreenTests = screenTests.filter(
      (test) => test === screenTests.find(({ context }) => context === test.context),
    );
    return [
      ...firstScreenTests,
      ...sortedTests.filter((test) => !isScreenTest(test)),
      ...screenTests.filter((test) => !firstScreenTests.includes(test)),
    ];
  }
};
