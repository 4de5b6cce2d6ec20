declare namespace NodeJS {
  interface ProcessEnv {
    readonly CHROMIUM_PATH?: string;
    readonly PREVIEW_PORT?: string;
  }
}
