import { receive, send } from "./bridge";
import { createCamera } from "./camera/camera";
import "./page.css";

const surface = document.body.appendChild(document.createElement("div"));
surface.className = "layer";
const camera = createCamera(surface);

receive((message) => {
  if (message.type === "setCenter") camera.moveTo(message.centre, message.zoom);
});

send({ type: "ready" });
