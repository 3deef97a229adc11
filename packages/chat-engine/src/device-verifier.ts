import {
  OwnUserIdentity,
  Sas,
  UserId,
  VerificationMethod,
  VerificationRequestPhase as Phase,
  type OutgoingRequest,
  type VerificationRequest,
} from '@matrix-org/matrix-sdk-crypto-wasm';
import { BACKUP_SECRET } from './backup';
import { refusal } from './errors';
import type { Machine } from './machine';
import type { OwnKeys } from './own-keys';
import type { Verification } from './types';

const METHODS = [VerificationMethod.SasV1];

/** Emoji comparison between two of the member's devices. The one that has the keys then hands them over. */
export class DeviceVerifier {
  view: Verification | null = null;
  private request: VerificationRequest | undefined;
  private sas: Sas | undefined;
  /** The machine gives each of these once, so they are kept until the server has them. */
  private readonly unsent: OutgoingRequest[] = [];

  constructor(
    private readonly machine: Machine,
    private readonly keys: OwnKeys,
  ) {}

  async ask() {
    this.close();
    const { olm, own } = this.machine;
    await this.machine.refresh([own.userId]);
    const identity = await olm.getIdentity(new UserId(own.userId));
    if (!(identity instanceof OwnUserIdentity)) throw refusal('not-ready');
    const [request, outgoing] = await identity.requestVerification(METHODS);
    this.request = request;
    await this.advance(outgoing);
  }

  accept() {
    return this.advance(this.request?.acceptWithMethods(METHODS));
  }

  async confirm() {
    await this.advance(...((await this.sas?.confirm()) ?? []));
  }

  /** The other device is told at the next `advance`. */
  close() {
    const isOver = this.request?.isDone() || this.request?.isCancelled();
    const cancellation = isOver ? undefined : this.request?.cancel();
    if (cancellation) this.unsent.push(cancellation);
    this.request = this.sas = undefined;
    this.view = null;
  }

  /** Takes every step that needs no word from the member. */
  async advance(...outgoing: (OutgoingRequest | undefined)[]) {
    this.noticeRequest();
    const { request } = this;
    if (request?.weStarted() && request.phase() === Phase.Ready)
      outgoing.push((await request.startSas())?.[1]);
    const verification = request?.getVerification();
    if (verification instanceof Sas) this.sas = verification;
    if (this.sas && !this.sas.weStarted()) outgoing.push(this.sas.accept());

    this.unsent.push(...outgoing.filter((item) => item !== undefined));
    for (let next = this.unsent[0]; next; next = this.unsent[0]) {
      await this.machine.offer(next);
      this.unsent.shift();
    }
    const view = this.describe();
    if (view?.step === 'done' && this.view?.step !== 'done' && !request?.weStarted())
      await this.handOverBackup();
    this.view = view;
  }

  private noticeRequest() {
    const isBusy = this.request && !this.request.isDone() && !this.request.isCancelled();
    if (isBusy || !this.keys.areHere) return;
    const asked = this.machine.olm
      .getVerificationRequests(new UserId(this.machine.own.userId))
      .find((request) => request.phase() === Phase.Requested && !request.timedOut());
    if (asked) [this.request, this.sas] = [asked, undefined];
  }

  /** The other device asks for the signing keys by itself, but not for this one if it holds an outdated one. */
  private async handOverBackup() {
    const { olm, own } = this.machine;
    await this.machine.openSessions([own.userId]);
    await olm.pushSecretToVerifiedDevices(BACKUP_SECRET);
    await this.machine.flush();
  }

  private describe(): Verification | null {
    const { request, sas } = this;
    if (!request || request.isPassive()) return null;
    if (request.isDone() || sas?.isDone()) return { step: this.keys.areHere ? 'done' : 'waiting' };
    if (request.isCancelled() || sas?.isCancelled()) return { step: 'cancelled' };
    if (request.phase() === Phase.Requested) return { step: 'asked' };
    const emoji = sas && !sas.haveWeConfirmed() && sas.emoji();
    if (!emoji) return { step: 'waiting' };
    return {
      step: 'compare',
      emoji: emoji.map(({ symbol, description }) => ({ symbol, name: description })),
    };
  }
}
