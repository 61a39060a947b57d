import { useEffect, useEffectEvent, useState } from "react";

/**
 * Accepts files dropped anywhere in the window, since the browser would otherwise open a file
 * that misses the drop zone. Returns true while files are dragged over the window.
 */
export function useFileDrop(onDrop: (files: File[]) => void): boolean {
  const [isDragging, setIsDragging] = useState(false);
  const reportFiles = useEffectEvent(onDrop);

  useEffect(() => {
    function handleDragOver(event: DragEvent) {
      if (!event.dataTransfer?.types.includes("Files")) return;
      event.preventDefault();
      setIsDragging(true);
    }
    function handleDragLeave(event: DragEvent) {
      if (!event.relatedTarget) setIsDragging(false);
    }
    function handleDrop(event: DragEvent) {
      setIsDragging(false);
      if (!event.dataTransfer?.files.length) return;
      event.preventDefault();
      reportFiles([...event.dataTransfer.files]);
    }

    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener("dragover", handleDragOver, options);
    window.addEventListener("dragleave", handleDragLeave, options);
    window.addEventListener("drop", handleDrop, options);
    return () => controller.abort();
  }, []);

  return isDragging;
}
