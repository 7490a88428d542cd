// The app's own API client, account, data policy and ledger.
import { Platform } from "react-native";
import { DEFAULT_POLICY } from "../../constants/dataUse.js";
import { createObservable } from "../../utils/observable.js";
import { logDiagnostic } from "../diagnosticLog.js";
import { db } from "../logbook/database.js";
import { sessionRunning } from "../runningSession.js";
import { secretStore } from "../secretStore";
import { defineSetting } from "../settingsService.js";
import { createAccountStore } from "./accountStore.js";
import { createApiClient } from "./apiClient.js";
import { createNetworkMonitor } from "./networkMonitor.js";
import { createTrafficGate } from "./trafficGate.js";
import { createUsageLedger } from "./usageLedger.js";

const builtInServer =
  Platform.OS === "web" ? window.location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? "");

export const addressOptions = { allowPlainHttp: __DEV__ };

export const serverUrl = defineSetting("serverUrl", builtInServer.replace(/\/+$/, ""));
export const dataPolicy = defineSetting("dataPolicy", DEFAULT_POLICY);
export const onDeviceWifi = createObservable(false);
export const network = createNetworkMonitor(onDeviceWifi);
export const account = createAccountStore({ secretStore, serverUrl });

export const noteFailure = (event) => (error) =>
  logDiagnostic("cloud", event, { code: error.code, status: error.status });

export const ledger = createUsageLedger({ db, onError: noteFailure("ledgerNotSaved") });
export const traffic = createTrafficGate({ policy: dataPolicy, network, ledger, sessionRunning });

let loading = null;

/** Resolves once the account, the ledger and the network are known. Call it after start-up. */
export const cloudReady = () =>
  (loading ??= Promise.all([
    account.load().catch(noteFailure("accountNotLoaded")),
    ledger.load(),
    network.refresh(),
  ]));

export const api = createApiClient({
  fetch: (url, init) => fetch(url, init),
  serverUrl,
  account,
  traffic,
  network,
  ready: cloudReady,
  onSignedOut: account.forgetToken,
  ...addressOptions,
});
