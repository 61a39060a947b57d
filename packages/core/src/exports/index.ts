export { EXPORT_FORMATS, type ExportFormat, type SaveFile } from "./download";
export { useExport } from "./useExport";
