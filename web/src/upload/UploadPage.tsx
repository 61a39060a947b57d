import { useLocalUploads } from "@sayline/core/uploads";
import { useState } from "react";

import { focusMain } from "../shell/Main";
import { Page } from "../ui/Page";
import { JobCard } from "./JobCard";
import { UploadForm } from "./UploadForm";

export function UploadPage() {
  // A file stays listed after its upload ends, to show its job until the user leaves.
  const [jobIds, setJobIds] = useState<string[]>([]);
  const newIds = useLocalUploads()
    .map(({ transcriptId }) => transcriptId)
    .filter((id) => !jobIds.includes(id));
  if (newIds.length > 0) setJobIds([...newIds, ...jobIds]);

  function removeJob(transcriptId: string) {
    setJobIds((ids) => ids.filter((id) => id !== transcriptId));
    focusMain();
  }

  return (
    <Page
      title="Upload file"
      subtitle="Get captions for a call, lecture or video, with each speaker labelled."
      isNarrow
    >
      <UploadForm hasJobs={jobIds.length > 0} />
      {jobIds.map((id) => (
        <JobCard key={id} transcriptId={id} onDeleted={() => removeJob(id)} />
      ))}
    </Page>
  );
}
