import { formatBytes, formatTime } from "@sayline/core/format";
import { SPEAKER_COUNT_OPTIONS, useUploadForm } from "@sayline/core/uploads";
import { useRef, useState } from "react";
import { FaUpload } from "react-icons/fa";

import { SourceIcon } from "../library/SourceIcon";
import { LanguageField } from "../settings/LanguageField";
import { focusMain } from "../shell/Main";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card, CardRow } from "../ui/Section";
import { SelectField } from "../ui/SelectField";
import { DropZone } from "./DropZone";
import styles from "./UploadPage.module.css";
import { useUploadFileStore } from "./WebUploadsProvider";

const SPEAKER_OPTIONS = SPEAKER_COUNT_OPTIONS.map(({ value, label }) => ({
  value: String(value ?? ""),
  label,
}));

export function UploadForm({ hasJobs }: { hasJobs: boolean }) {
  const fileStore = useUploadFileStore();
  const form = useUploadForm();
  const latestFile = useRef<File>(null);
  const [hasExtraFiles, setHasExtraFiles] = useState(false);
  const { file, refusal } = form;

  async function selectFiles([firstFile, ...otherFiles]: File[]) {
    if (!firstFile || form.isSubmitting) return;
    latestFile.current = firstFile;
    const pickedFile = await fileStore.createPickedFile(firstFile);
    if (latestFile.current !== firstFile) return;
    setHasExtraFiles(otherFiles.length > 0);
    form.selectFile(pickedFile);
  }

  return (
    <>
      <DropZone
        hasFile={file !== null}
        isCompact={hasJobs || file !== null}
        onFiles={selectFiles}
      />
      {file && (
        <Card>
          <CardRow className={styles.file}>
            <SourceIcon source="file" />
            <div role="status">
              <b>{file.name}</b>
              <p>
                {formatBytes(file.sizeBytes)}
                {file.durationMs !== null && ` · ${formatTime(file.durationMs)}`}
              </p>
            </div>
          </CardRow>
          <CardRow className={styles.options}>
            {hasExtraFiles && (
              <Banner tone="info" message="Files go one at a time. Add the next one after this." />
            )}
            {form.error && <Banner tone="danger" message={form.error} />}
            {refusal ? (
              <Banner tone="danger" {...refusal} />
            ) : (
              <div className={styles.fields}>
                <LanguageField
                  label="Spoken language"
                  value={form.language}
                  onChange={form.setLanguage}
                />
                <SelectField
                  label="Speakers"
                  options={SPEAKER_OPTIONS}
                  value={String(form.speakerCount ?? "")}
                  onChange={(value) => form.setSpeakerCount(value ? Number(value) : null)}
                />
                <Button
                  icon={FaUpload}
                  isBusy={form.isSubmitting}
                  onClick={async () => {
                    if (await form.submit()) focusMain();
                  }}
                >
                  Upload
                </Button>
              </div>
            )}
          </CardRow>
        </Card>
      )}
    </>
  );
}
