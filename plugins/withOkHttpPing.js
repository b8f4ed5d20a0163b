const { AndroidConfig, CodeGenerator, withMainApplication } = require('expo/config-plugins');

const KOTLIN_IMPORTS = [
  'com.facebook.react.modules.network.OkHttpClientProvider',
  'java.util.concurrent.TimeUnit',
];

/**
 * Config plugin that makes Android's HTTP client ping its HTTP/2 connections. Without pings, it keeps sending
 * requests on a connection that died while the phone had no signal.
 */
module.exports = function withOkHttpPing(config, { intervalSeconds }) {
  return withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: AndroidConfig.CodeMod.addImports(modConfig.modResults.contents, KOTLIN_IMPORTS, false),
      newSrc: [
        '    OkHttpClientProvider.setOkHttpClientFactory {',
        `      OkHttpClientProvider.createClientBuilder().pingInterval(${intervalSeconds}, TimeUnit.SECONDS).build()`,
        '    }',
      ].join('\n'),
      tag: 'okhttp-ping',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
