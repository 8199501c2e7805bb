/** How the tabs of one browser share a queue. A phone runs one copy of the app, so here there are no others. */
export const tabs = {
  /** Runs `work` while no other tab is running work of this name. */
  withLock: <Result>(_name: string, work: () => Promise<Result>): Promise<Result> => work(),
  /** Opens a channel to the other tabs. */
  connect: <Message>(_name: string, _onMessage: (message: Message) => void) => ({
    post: (_message: Message): void => undefined,
    close: (): void => undefined,
  }),
};
