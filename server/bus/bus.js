import EventEmitter from "eventemitter3";
import { openPostgresBridge } from "./postgresBridge.js";

/** Published after an outage of the bridge: whoever follows stored data reads it again. */
export const EVENTS_MISSED = "eventsMissed";

/** The topic that says who may see what has changed for a user, a team or a car. */
export const accessTopic = (id) => `access:${id}`;

/**
 * Events by topic, among all instances that share the database. An event is JSON of under 7 KB.
 * This instance's listeners have it, and its text, before `publish` returns.
 */
export const openBus = async ({ databaseUrl }, log) => {
  const topics = new EventEmitter();

  /** An event that `isFleeting` gives way to the next of its type while the bridge is behind. */
  const publish = (topic, event = {}, isFleeting = false) => {
    const json = JSON.stringify(event);
    bridge?.send(`${topic} ${json}`, isFleeting ? topic + event.type : undefined);
    topics.emit(topic, event, json);
  };

  const onLine = (line) => {
    const topic = line.slice(0, line.indexOf(" "));
    if (topics.listenerCount(topic) === 0) return;
    const json = line.slice(topic.length + 1);
    topics.emit(topic, JSON.parse(json), json);
  };
  const onRecovered = () => publish(EVENTS_MISSED);
  const bridge = databaseUrl
    ? await openPostgresBridge({ databaseUrl, log, onLine, onRecovered })
    : null;

  return {
    publish,
    /** Gives the function that ends the subscription. */
    subscribe: (topic, listener) => {
      topics.on(topic, listener);
      return () => topics.off(topic, listener);
    },
    /** Call it once the change is committed, with the ids of the users, teams or cars. */
    accessChanged: (...ids) => ids.forEach((id) => id && publish(accessTopic(id))),
    close: async () => bridge?.close(),
  };
};
