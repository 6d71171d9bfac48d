import { registerRootComponent } from "expo";
import { App } from "./src/app";
import "./src/global.css";

registerRootComponent(App);
