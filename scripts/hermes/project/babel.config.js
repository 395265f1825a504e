// hermes-engine-cli is older than the app's Hermes and needs classes and block scopes lowered.
module.exports = { presets: [["babel-preset-expo", { unstable_transformProfile: "hermes-v0" }]] };
