/** Runs in the page. The browser's SQLite is a worker, so each statement passes as a message. */
const installInPage = () => {
  const logbook = (window.logbook = { tables: new Set(), unanswered: new Set() });
  const noteAnswer = ({ data }) => logbook.unanswered.delete(data.id);
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message, ...rest) {
    this.addEventListener("message", noteAnswer);
    logbook.unanswered.add(message.id);
    logbook.tables.add(message.data?.source?.match(/^insert into "(\w+)"/)?.[1]);
    postMessage.call(this, message, ...rest);
  };
};

export const watchLogbookWrites = (page) => page.addInitScript(installInPage);

/** Resolves once the app has added a row to `table`, and has no write under way. */
export const untilWritten = (page, table) =>
  page.waitForFunction(
    (name) => window.logbook.tables.has(name) && window.logbook.unanswered.size === 0,
    table,
  );
