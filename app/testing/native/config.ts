const Config: Record<string, string | undefined> = {};
export default Config;

/** What `app/.env` held at build time. */
export const buildConfig = {
  set: (settings: typeof Config) => Object.assign(Config, settings),
  reset: () => Object.keys(Config).forEach(name => delete Config[name]),
};
