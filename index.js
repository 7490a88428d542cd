import "./src/services/installRandom.js";
import { registerRootComponent } from "expo";
import { App } from "./src/App.js";
import { startApp } from "./src/store/startApp.js";

// The start-up gate shows a failure.
startApp().catch(() => {});
registerRootComponent(App);
