import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createNativeAdapters } from "./src/adapters/native/createNativeAdapters";
import { defineLocationTask } from "./src/adapters/native/location";
import { App } from "./src/App";
import { createServices } from "./src/services/createServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");

const services = createServices(createNativeAdapters(), apiUrl);

// A headless launch mounts no view, so the task and the services live at module scope.
defineLocationTask(services.handleFixes);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
