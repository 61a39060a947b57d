import { useDraftDeviceData } from "@sayline/core/editor";
import { UploadsProvider, type JobResult } from "@sayline/core/uploads";
import { createContext, use, useState, type ReactNode } from "react";
import { useNavigate } from "react-router";

import { createUploadFileStore, type UploadFileStore } from "../media/uploadFiles";
import { useToast } from "../ui/Toast";

const FileStoreContext = createContext<UploadFileStore | null>(null);

export function useUploadFileStore(): UploadFileStore {
  const fileStore = use(FileStoreContext);
  if (!fileStore) throw new Error("useUploadFileStore requires a WebUploadsProvider ancestor");
  return fileStore;
}

/** Keeps uploads running on every page, and announces each file that finishes. */
export function WebUploadsProvider({ children }: { children: ReactNode }) {
  const [fileStore] = useState(createUploadFileStore);
  const showToast = useToast();
  const navigate = useNavigate();
  useDraftDeviceData();

  function announceResult({ transcriptId, status, message }: JobResult) {
    showToast({
      message,
      isError: status === "failed",
      action: { label: "Open", onSelect: () => navigate(`/library/${transcriptId}`) },
    });
  }

  return (
    <FileStoreContext value={fileStore}>
      <UploadsProvider fileSource={fileStore} onJobFinished={announceResult}>
        {children}
      </UploadsProvider>
    </FileStoreContext>
  );
}
