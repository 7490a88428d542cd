import "./src/services/installRandom.js";
import { registerRootComponent } from "expo";
import { App } from "./src/App.js";
import { isWatchPage } from "./src/services/cloud/live/linkWatching.js";
import { startApp } from "./src/store/startApp.js";
import { WatchPage } from "./src/WatchPage.js";

if (isWatchPage()) {
  registerRootComponent(WatchPage);
} else {
  // The start-up gate shows a failure.
  startApp().catch(() => {});
  registerRootComponent(App);
}
