import { spacing } from "@sayline/core/design";
import { useLanguages } from "@sayline/core/preferences";
import {
  describeUpload,
  SPEAKER_COUNT_OPTIONS,
  useLocalUploads,
  useUploadForm,
} from "@sayline/core/uploads";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CENTERED_COLUMN } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { useServices } from "@/services/ServicesContext";

import { ChoiceRow } from "./ChoiceRow";
import { FileTile } from "./FileTile";

export function UploadForm({ onShowJob }: { onShowJob: (id: string) => void }): ReactElement {
  const { pickFile } = useServices().media;
  const form = useUploadForm();
  const uploads = useLocalUploads();
  const languages = useLanguages().data ?? [{ code: form.language, label: "Default" }];
  const picker = useMutation({
    mutationFn: () => pickFile(),
    onSuccess: (file) => file && form.selectFile(file),
  });

  async function submitFile(): Promise<void> {
    const transcriptId = await form.submit();
    if (transcriptId) onShowJob(transcriptId);
  }

  return (
    <>
      <ScrollContent>
        {form.refusal && <Banner tone="danger" {...form.refusal} />}
        {form.error && <Banner tone="danger" message={form.error} />}
        {picker.isError && (
          <Banner
            tone="danger"
            title="This file could not be opened"
            message="If it is in cloud storage, download it to this phone, then choose it again."
          />
        )}
        <FileTile
          file={form.file}
          isRefused={form.refusal !== null}
          isBusy={picker.isPending || form.isSubmitting}
          onChoose={() => picker.mutate()}
        />
        <Section title="Options">
          <Card>
            <ChoiceRow
              title="Spoken language"
              options={languages.map(({ code, label }) => ({ value: code, label }))}
              value={form.language}
              onChange={form.setLanguage}
            />
            <ChoiceRow
              title="Speakers"
              note="Auto counts the voices. Choose a number if you know it."
              options={SPEAKER_COUNT_OPTIONS}
              value={form.speakerCount}
              onChange={form.setSpeakerCount}
            />
          </Card>
        </Section>
        {uploads.length > 0 && (
          <Section title="From this phone">
            <Card>
              {uploads.map((upload) => (
                <Row
                  key={upload.transcriptId}
                  title={upload.fileName}
                  value={describeUpload(upload).label}
                  onPress={() => onShowJob(upload.transcriptId)}
                />
              ))}
            </Card>
          </Section>
        )}
      </ScrollContent>
      <View style={styles.footer}>
        <Button
          label={form.isSubmitting ? "Preparing…" : "Upload"}
          icon="upload"
          section="file"
          isBusy={form.isSubmitting}
          disabled={!form.canSubmit && !form.isSubmitting}
          onPress={submitFile}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...CENTERED_COLUMN,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
});
