import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { TestInfo } from "@playwright/test";

import { REPOSITORY_DIRECTORY } from "../environment";

const SAMPLES_PER_MS = 16;

function runServerModule(name: string, ...args: string[]): string {
  const cwd = path.join(REPOSITORY_DIRECTORY, "server");
  return execFileSync("pdm", ["run", "python", "-m", name, ...args], { cwd, encoding: "utf8" });
}

/** Joins two minutes of read speech from the corpus that CORPUS_DIRECTORY names. */
export function joinCorpusClips(testInfo: TestInfo) {
  const corpusDirectory = process.env.CORPUS_DIRECTORY;
  if (!corpusDirectory) throw new Error("CORPUS_DIRECTORY must name the speech corpus.");
  const wavPath = testInfo.outputPath("clips.wav");
  const summary = runServerModule("benchmarks.join_clips", path.resolve(corpusDirectory), wavPath);

  return {
    wav: readFileSync(wavPath),
    durationMs: Number.parseFloat(summary) * 1000,
    speechStartMs: Number(summary.match(/sample (\d+)/)![1]) / SAMPLES_PER_MS,
    /** Returns the word error rate of `text` in percent. */
    scoreText(text: string): number {
      const hypothesisPath = testInfo.outputPath("hypothesis.txt");
      writeFileSync(hypothesisPath, text);
      const referencePath = testInfo.outputPath("clips.txt");
      return Number.parseFloat(
        runServerModule("benchmarks.score_text", referencePath, hypothesisPath),
      );
    },
  };
}
