import { createStore, type StoreApi } from 'zustand';
import { sortSyncPoints } from '../../../domain/video/syncPoints';
import type { VideoStudy } from '../../../domain/video/videoStudy';
import type { PlayerCommand } from '../player/protocol';
import { createVideoState, selectStudy, type VideoState } from './videoState';

/** One visit to one song's video: its state, its storage and its command queue. */
export class VideoSession {
  readonly store: StoreApi<VideoState>;
  private savedStudyJson: string;
  private commandQueue: PlayerCommand[] = [];
  private sendToPage: ((command: PlayerCommand) => void) | null = null;

  constructor(
    readonly videoId: string,
    study: VideoStudy,
    private readonly onSaveStudy: (study: VideoStudy) => void,
  ) {
    this.store = createStore(() => createVideoState(study));
    this.savedStudyJson = JSON.stringify(selectStudy(this.state));
  }

  get state(): VideoState {
    return this.store.getState();
  }

  setState(changes: Partial<VideoState>): void {
    this.store.setState(changes);
  }

  /** Applies changes that include study data, and saves it. */
  updateStudy(changes: Partial<VideoState>): void {
    this.setState(changes);
    this.saveStudy();
  }

  saveStudy(): void {
    const study = selectStudy(this.state);
    const studyJson = JSON.stringify(study);
    if (studyJson !== this.savedStudyJson) {
      this.savedStudyJson = studyJson;
      this.onSaveStudy(study);
    }
  }

  /** Takes over the stored study if the editor or a restore has changed it. */
  loadStudy(study: VideoStudy): void {
    if (
      JSON.stringify(selectStudy(createVideoState(study))) ===
      this.savedStudyJson
    ) {
      return;
    }
    this.setState({
      loop: study.loop,
      iterationDelayMs: study.iterationDelayMs,
      playbackRateRamp: study.playbackRateRamp,
      syncPoints: sortSyncPoints(study.syncPoints),
      isRampActive: false,
      selectedSyncPoint: null,
      syncPointUndoStack: [],
    });
    this.savedStudyJson = JSON.stringify(selectStudy(this.state));
  }

  /** Sends `command` to the page, or queues it until the page is ready. */
  sendCommand(command: PlayerCommand): void {
    if (this.sendToPage) {
      this.sendToPage(command);
    } else {
      this.commandQueue.push(command);
    }
  }

  attachPage(sendToPage: (command: PlayerCommand) => void): void {
    this.sendToPage = sendToPage;
    this.commandQueue.splice(0).forEach(sendToPage);
  }

  detachPage(): void {
    this.sendToPage = null;
    this.commandQueue = [];
  }
}
