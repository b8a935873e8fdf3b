const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.cache[\\/](node|builds|results)[\\/]/].flat();

// Modules load on first use, so start-up pays only for the first screen.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (...args) => {
  const options = await getTransformOptions(...args);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

const standIns = process.env.PAWLANCE_STAND_INS;
module.exports = standIns ? require('./dev/seam')(config, standIns.split(',')) : config;
