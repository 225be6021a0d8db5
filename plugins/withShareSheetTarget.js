const fs = require('node:fs');
const path = require('node:path');

const { IOSConfig, withInfoPlist, withXcodeProject } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const CONTROLLER = 'ShareExtensionViewController.swift';

const targetNameOf = (config) => `${IOSConfig.XcodeUtils.sanitizedName(config.name)}ShareExtension`;
const fileInTarget = (config, name) =>
  path.join(config.modRequest.platformProjectRoot, targetNameOf(config), name);

function buildConfigurationsOf(project, targetName) {
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  return IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
    project,
    target.buildConfigurationList,
  ).map(([, configuration]) => configuration);
}

/** expo-share-extension fixes its target at iOS 15.1 on iPhones only, with an intake that drops items. */
function mendTarget(config) {
  const project = config.modResults;
  const [app] = buildConfigurationsOf(project, config.modRequest.projectName);
  for (const { buildSettings } of buildConfigurationsOf(project, targetNameOf(config))) {
    buildSettings.IPHONEOS_DEPLOYMENT_TARGET = app.buildSettings.IPHONEOS_DEPLOYMENT_TARGET;
    buildSettings.TARGETED_DEVICE_FAMILY = '"1,2"';
    buildSettings.SKIP_INSTALL = 'YES';
  }
  fs.copyFileSync(path.join(__dirname, 'ios', CONTROLLER), fileInTarget(config, CONTROLLER));
  return config;
}

function mendInfoPlist(config, maxItems) {
  const file = fileInTarget(config, 'Info.plist');
  const info = plist.parse(fs.readFileSync(file, 'utf8'));
  info.CFBundleDisplayName = config.name;
  // These say 32-bit and portrait only.
  delete info.UIRequiredDeviceCapabilities;
  delete info.UISupportedInterfaceOrientations;
  Object.assign(info.NSExtension.NSExtensionAttributes.NSExtensionActivationRule, {
    // Version 1 hides the extension whenever an app also offers a type that no rule names.
    NSExtensionActivationDictionaryVersion: 2,
    // Documents that are offered as data rather than as files.
    NSExtensionActivationSupportsAttachmentsWithMaxCount: maxItems,
  });
  fs.writeFileSync(file, plist.build(info));
  return config;
}

/** List it before expo-share-extension: of two plugins, the earlier one's changes are made last. */
module.exports = (config, { maxItems }) =>
  withXcodeProject(
    withInfoPlist(config, (modded) => mendInfoPlist(modded, maxItems)),
    mendTarget,
  );
