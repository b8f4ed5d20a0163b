function loadAppConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  jest.isolateModules(() => require('../app.config'));
}

afterEach(() => jest.restoreAllMocks());

describe('EXPO_PUBLIC_API_URL', () => {
  it.each([undefined, 'http://tours.example.com'])(
    'is refused in a release build when it is %s',
    (apiUrl) => {
      expect(() => loadAppConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
        'A release build requires an https:// URL',
      );
    },
  );

  it.each([
    ['production', 'https://tours.example.com'],
    ['development', 'http://192.0.2.10:8000'],
  ])('is accepted in a %s build when it is %s', (mode, apiUrl) => {
    expect(() => loadAppConfig({ NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl })).not.toThrow();
  });
});

it.each(['', '0', '1.2', 'v7', '202701090830'])('refuses BUILD_NUMBER=%s', (buildNumber) => {
  expect(() => loadAppConfig({ BUILD_NUMBER: buildNumber })).toThrow('BUILD_NUMBER must be an integer');
});
