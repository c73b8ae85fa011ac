/** Adds the required API address to the static settings of app.json. */
module.exports = ({ config }) => {
  const apiUrl = process.env.SPOONLET_API_URL;
  if (!apiUrl?.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`SPOONLET_API_URL must be an https:// URL, received ${JSON.stringify(apiUrl)}`);
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
};
