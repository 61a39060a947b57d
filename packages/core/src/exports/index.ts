export { EXPORT_FORMATS, type ExportFile, type ExportFormat, type SaveFile } from "./download";
export { useExport } from "./useExport";
