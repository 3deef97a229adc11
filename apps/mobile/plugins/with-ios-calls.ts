import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { IOSConfig, withAppDelegate, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { editSource } from './edit-source';

const HEADERS = `
#import "RNCallKeep.h"
#import "RNVoipPushNotificationManager.h"
`;

const LAUNCH = '    let delegate = ReactNativeDelegate()';

const SETUP = `    // Until it is initialised, CallKeep has no list for an Answer that comes before the app's code has loaded.
    _ = RNCallKeep()
    RNCallKeep.setup([
      "appName": "${PRODUCT_NAME}",
      "handleType": "generic",
      "maximumCallGroups": "1",
      "includesCallsInRecents": false,
      // CallKeep's own default has no echo cancellation, and ignores the speaker.
      "audioSession": ["mode": AVAudioSession.Mode.voiceChat.rawValue],
    ])
    RNVoipPushNotificationManager.voipRegistration()

`;

const NEXT_CLASS = 'class ReactNativeDelegate:';

const PUSH_KIT = `extension AppDelegate: PKPushRegistryDelegate {
  func pushRegistry(_ registry: PKPushRegistry, didUpdate credentials: PKPushCredentials, for type: PKPushType) {
    RNVoipPushNotificationManager.didUpdate(credentials, forType: type.rawValue)
  }

  // iOS ends an app that returns from here without having reported a call.
  func pushRegistry(
    _ registry: PKPushRegistry,
    didReceiveIncomingPushWith payload: PKPushPayload,
    for type: PKPushType,
    completion: @escaping () -> Void
  ) {
    let ring = payload.dictionaryPayload["body"] as? [String: Any] ?? [:]
    let callId = UUID(uuidString: ring["callId"] as? String ?? "")
    let reportedId = (callId ?? UUID()).uuidString.lowercased()
    let title = [ring["groupName"], ring["callerName"]].compactMap { $0 as? String }.joined(separator: " · ")
    let dates = ISO8601DateFormatter()
    dates.formatOptions.insert(.withFractionalSeconds)
    let isLate = (dates.date(from: ring["ringsUntil"] as? String ?? "") ?? .distantPast) < Date()
    RNCallKeep.reportNewIncomingCall(
      reportedId,
      handle: "${PRODUCT_NAME}",
      handleType: "generic",
      hasVideo: ring["isVideo"] as? Bool ?? false,
      localizedCallerName: title,
      supportsHolding: false,
      supportsDTMF: false,
      supportsGrouping: false,
      supportsUngrouping: false,
      fromPushKit: true,
      payload: nil
    ) {
      // If only this phone's clock is wrong, the app's code hears from the server and rings again.
      if callId == nil || isLate { RNCallKeep.endCall(withUUID: reportedId, reason: 3) }
      RNVoipPushNotificationManager.didReceiveIncomingPush(with: payload, forType: type.rawValue)
      completion()
    }
    startReactNativeWithoutScene()
  }

  // A push launches the app with no scene, and the scene is what starts React Native. A later scene reuses this host.
  private func startReactNativeWithoutScene() {
#if !DEBUG
    guard let factory = reactNativeFactory else { return }
    factory.rootViewFactory.initializeReactHost(
      launchOptions: nil,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration())
#endif
  }
}

`;

const withBridgedHeaders: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (project) => {
      const folder = IOSConfig.Paths.getSourceRoot(project.modRequest.projectRoot);
      const path = join(folder, `${basename(folder)}-Bridging-Header.h`);
      const header = await readFile(path, 'utf8');
      if (!header.includes(HEADERS)) await writeFile(path, header + HEADERS);
      return project;
    },
  ]);

/** Reports each VoIP push to CallKit in native code, because the app's own code starts too late for that. */
const withIosCalls: ConfigPlugin = (config) =>
  withAppDelegate(withBridgedHeaders(config), (project) => {
    let source = editSource(
      project.modResults.contents,
      'import React\n',
      'import AVFAudio\nimport PushKit\nimport React\n',
    );
    source = editSource(source, LAUNCH, SETUP + LAUNCH);
    project.modResults.contents = editSource(source, NEXT_CLASS, PUSH_KIT + NEXT_CLASS);
    return project;
  });

export default withIosCalls;
