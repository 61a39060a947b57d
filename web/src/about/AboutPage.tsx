import { ABOUT_SECTIONS, ABOUT_SUMMARY } from "@sayline/core/about";

import { version } from "../../package.json";
import { Page } from "../ui/Page";
import { CardRow, Section } from "../ui/Section";
import styles from "./AboutPage.module.css";

export function AboutPage() {
  return (
    <Page title="About Sayline" subtitle={ABOUT_SUMMARY} isNarrow>
      {ABOUT_SECTIONS.map(({ title, entries }) => (
        <Section key={title} title={title}>
          <dl>
            {entries.map((entry) => (
              <CardRow key={entry.title}>
                <dt className={styles.term}>{entry.title}</dt>
                <dd className={styles.detail}>{entry.description}</dd>
              </CardRow>
            ))}
          </dl>
        </Section>
      ))}
      <p className={styles.detail}>Version {version}</p>
    </Page>
  );
}
