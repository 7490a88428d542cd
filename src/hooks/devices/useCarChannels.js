import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { MAX_TORQUE_BYTES, readTorqueCsv } from "../../../core/devices/car/torqueCsv.js";
import { carAddressSchema, carChannelSchema, withChannels } from "../../../core/model/carSetup.js";
import { useObserved } from "../../contexts/useObserved.js";
import { savedCarSetups } from "../../services/devices/carSetupMemory.js";
import { deviceHub } from "../../services/devices/deviceService.js";
import { deleteFile, pickFile, readRange } from "../../services/files/fileService";

const PREVIEW_EVERY_MS = 300;
const BLANK = {
  name: "",
  unit: "",
  header: "",
  request: "",
  canId: "",
  equation: "",
  isFast: true,
};

/** `mutate(change)` saves `change(setup)` as the device's CarSetup. */
export const useCarSetupChange = (deviceId, { showsOwnError } = {}) =>
  useMutation({
    mutationFn: (change) => deviceHub.changeCarSetup(deviceId, change),
    meta: { showsOwnError },
  });

/** The setups of other adapters, past or restored, with the channels that `device` can read. */
export const useSavedCarSetups = (device) =>
  Object.entries(useObserved(savedCarSetups))
    .map(([id, { name, setup }]) => ({
      ...{ id, name, ...setup },
      channels: setup.channels.filter(({ source }) => device.reads.includes(source)),
    }))
    .filter(({ id, channels, skipped }) => id !== device.id && channels.length + skipped.length > 0)
    .reverse();

/** Its `data` is what `readTorqueCsv` gave, or null if the picker was cancelled. */
export const useTorqueImport = (deviceId) =>
  useMutation({
    mutationFn: async () => {
      const picked = await pickFile();
      if (!picked) return null;
      const bytes = await readRange(picked, 0, MAX_TORQUE_BYTES + 1).finally(() =>
        deleteFile(picked),
      );
      const list = readTorqueCsv(bytes);
      await deviceHub.changeCarSetup(deviceId, (setup) => withChannels(setup, list.channels));
      return list;
    },
    meta: { showsOwnError: true },
  });

/** The form for one channel, and what the car says to it as it is typed. */
export const useCarChannelForm = (deviceId, initial) => {
  const form = useForm({
    resolver: zodResolver(carChannelSchema),
    defaultValues: { ...BLANK, ...initial },
    mode: "onTouched",
  });
  const draft = useWatch({ control: form.control });
  const [reading, setReading] = useState(null);

  useEffect(() => {
    const look = () => {
      const typed = form.getValues();
      const isAddressed = carAddressSchema.safeParse(typed).success;
      setReading(
        deviceHub.preview(deviceId, isAddressed ? { ...typed, name: "", unit: "" } : null),
      );
    };
    const timer = setInterval(look, PREVIEW_EVERY_MS);
    return () => {
      clearInterval(timer);
      deviceHub.preview(deviceId, null);
    };
  }, [deviceId, form]);

  return { form, draft, reading };
};
