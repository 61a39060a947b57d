import { useTranscriptList } from "@sayline/core/library";
import { FaFileAudio, FaMicrophone } from "react-icons/fa";
import { Link } from "react-router";

import { OfflineBanner } from "../library/OfflineBanner";
import { TranscriptListView } from "../library/TranscriptListView";
import { TranscriptRow } from "../library/TranscriptRow";
import { Page } from "../ui/Page";
import { Section } from "../ui/Section";
import { SoundWave } from "../ui/SoundWave";
import styles from "./HomePage.module.css";

const RECENT_COUNT = 5;

export function HomePage() {
  const list = useTranscriptList();
  return (
    <Page title="Home">
      <div className={styles.tiles}>
        <Link to="/captions" className={styles.liveTile}>
          <SoundWave className={styles.wave} />
          <span className={styles.caption}>
            <span className="kicker">Microphone, tab or call</span>
            <b>Live captions</b>
          </span>
          <span className={styles.microphone}>
            <FaMicrophone aria-hidden />
          </span>
        </Link>
        <Link to="/upload" className={styles.fileTile}>
          <FaFileAudio aria-hidden />
          <span className={styles.caption}>
            <span className="kicker">Audio or video</span>
            <b>Upload file</b>
          </span>
        </Link>
      </div>
      <OfflineBanner list={list} />
      <Section title="Recent" action={list.items.length > 0 && <Link to="/library">See all</Link>}>
        <TranscriptListView list={list}>
          {list.items.slice(0, RECENT_COUNT).map((transcript) => (
            <TranscriptRow key={transcript.id} transcript={transcript} />
          ))}
        </TranscriptListView>
      </Section>
    </Page>
  );
}
