import { useFocusEffect } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { findWifiClash, PHONE_ID } from "../../services/devices/deviceRecords.js";
import { deviceHub } from "../../services/devices/deviceService.js";
import { watchLooseness } from "../../services/devices/phone/looseWatch.js";
import { requestLocationPermission } from "../../services/devices/phone/phoneLocation.js";
import { showError } from "../../services/noticeService.js";
import { devicesMeasured } from "../../store/devicesSlice.js";

const MEASURE_EVERY_MS = 500;

export const isReady = ({ status, problem }) => status === "connected" && !problem;

/** The phone and the paired devices, each record with its latest status, rate and values. */
export const useDevices = () => {
  const { records, snapshots, isLoaded, loadError } = useSelector((state) => state.devices);
  const all = records.map((record) => ({ ...record, ...snapshots[record.id] }));
  return {
    all,
    phone: all.find(({ id }) => id === PHONE_ID),
    paired: all.filter(({ id }) => id !== PHONE_ID),
    isLoaded,
    loadError,
  };
};

/** Keeps `devices` connected, and their readings fresh, while the screen is in front. */
export const useDeviceConnections = (devices) => {
  const dispatch = useDispatch();
  const key = devices.map(({ id }) => id).join();
  useFocusEffect(
    useCallback(() => {
      const wanted = deviceHub.records().filter(({ id }) => key.split(",").includes(id));
      const holds = wanted.map(({ id }) => deviceHub.hold(id));
      const measure = () => dispatch(devicesMeasured(deviceHub.snapshots()));
      const timer = setInterval(measure, MEASURE_EVERY_MS);
      return () => {
        clearInterval(timer);
        holds.forEach(({ release }) => release());
      };
    }, [dispatch, key]),
  );
};

export const useIsPhoneLoose = () => {
  const [isLoose, setLoose] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const { device, release } = deviceHub.hold(PHONE_ID);
      const stop = watchLooseness(device, setLoose);
      return () => {
        stop();
        release();
      };
    }, []),
  );
  return isLoose;
};

export const useCheckAll = () =>
  useMutation({
    mutationFn: () => Promise.allSettled(deviceHub.records().map(({ id }) => deviceHub.check(id))),
  });

/** Tries a device again now. With `askLocation`, first asks for that permission. */
export const useDeviceRetry = (id) =>
  useMutation({
    mutationFn: async ({ askLocation } = {}) => {
      if (askLocation) await requestLocationPermission();
      deviceHub.hold(id).release();
    },
    onError: showError,
  });

/** For Session setup: connects the chosen devices, and finds two that need different networks. */
export const useSessionDevices = (deviceIds, onChange) => {
  const { phone, paired } = useDevices();
  // Whoever adds a device from here means to use it.
  const choose = useEffectEvent((id) => onChange([...deviceIds, id]));
  useEffect(() => {
    const onAdded = (id) => choose(id);
    deviceHub.events.on("added", onAdded);
    return () => void deviceHub.events.off("added", onAdded);
  }, []);
  const chosen = paired.filter(({ id }) => deviceIds.includes(id));
  useDeviceConnections(phone ? [phone, ...chosen] : chosen);
  return { phone, paired, chosen, clash: findWifiClash(chosen) };
};
