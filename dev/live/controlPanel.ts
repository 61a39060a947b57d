import type { AudioMixer } from "./audioMixer";
import { connectBrowserMicrophone } from "./browserMicrophone";

const PANEL_STYLE = `position: fixed; top: 56px; left: 8px; z-index: 1000; padding: 8px;
  border: 1px dashed; border-radius: 8px; background: Canvas; color: CanvasText;
  font: 13px/2 system-ui`;

function createInput(parent: HTMLElement, type: string, labelText: string): HTMLInputElement {
  const input = Object.assign(document.createElement("input"), { type });
  const label = document.createElement("label");
  label.style.display = "block";
  label.append(`${labelText} `, input);
  parent.append(label);
  return input;
}

/** Builds the panel with which a person chooses what the preview microphone hears. */
export function createControlPanel(
  mixer: AudioMixer,
  playAudio: (file: ArrayBuffer) => Promise<unknown>,
): HTMLElement {
  const panel = Object.assign(document.createElement("details"), { hidden: true });
  panel.style.cssText = PANEL_STYLE;
  panel.append(Object.assign(document.createElement("summary"), { textContent: "Preview sound" }));

  const fileInput = createInput(panel, "file", "Play an audio file");
  const microphoneInput = createInput(panel, "checkbox", "Use this computer's microphone");
  const errorOutput = panel.appendChild(document.createElement("output"));
  const showError = (error: unknown): void => {
    errorOutput.value = String(error);
  };

  fileInput.onchange = async () => {
    errorOutput.value = "";
    await fileInput.files?.[0]?.arrayBuffer().then(playAudio).catch(showError);
    fileInput.value = "";
  };

  let disconnect: (() => void) | void;
  microphoneInput.onchange = async () => {
    disconnect?.();
    disconnect = microphoneInput.checked
      ? await connectBrowserMicrophone(mixer).catch(showError)
      : undefined;
  };

  return panel;
}
