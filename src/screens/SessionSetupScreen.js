import { useTranslation } from "react-i18next";
import { AppText, Button, Screen, Section, SwitchRow } from "../components/common/index.js";
import { SessionDevicePicker } from "../components/devices/SessionDevicePicker.js";
import { RaceOptions } from "../components/endurance/RaceOptions.js";
import { AlarmsOption } from "../components/recording/AlarmsOption.js";
import { FieldsOption } from "../components/recording/FieldsOption.js";
import { LocationBanner } from "../components/recording/LocationBanner.js";
import { PracticeOption } from "../components/recording/PracticeOption.js";
import { ReferenceOptions } from "../components/recording/ReferenceOptions.js";
import { VehicleField } from "../components/recording/VehicleField.js";
import { VoiceOptions } from "../components/recording/VoiceOptions.js";
import { StreamingOption } from "../components/streaming/StreamingOption.js";
import { TrackPicker } from "../components/tracks/TrackPicker.js";
import { CameraOption } from "../components/video/CameraOption.js";
import { useLocationAccess } from "../hooks/recording/useLocationAccess.js";
import { useSessionSetup } from "../hooks/recording/useSessionSetup.js";

export const SessionSetupScreen = ({ route }) => {
  const { t } = useTranslation("recording");
  const setup = useSessionSetup(route.params?.practiceAt);
  const { values, bind, bindRecalled, track } = setup;
  const access = useLocationAccess();
  const isBlocked = !["granted", "undetermined", undefined].includes(access.state);

  const footer = (
    <>
      {isBlocked && (
        <AppText variant="secondary" tone="danger" centered>
          {t("setup.blocked")}
        </AppText>
      )}
      <Button
        icon="flag-checkered"
        label={t("setup.go")}
        disabled={isBlocked}
        busy={setup.isStarting}
        onPress={setup.go}
      />
    </>
  );

  return (
    <Screen title={t("setup.title")} footer={footer}>
      <LocationBanner access={access} />
      <TrackPicker
        value={track}
        onChange={setup.chooseTrack}
        initialTrackId={route.params?.trackId}
      />
      <VehicleField control={setup.control} {...bind("vehicleName")} />
      <SessionDevicePicker {...bind("deviceIds")} />
      <Section title={t("setup.timing")}>
        <SwitchRow
          icon="timer-off-outline"
          tone="warning"
          title={t("setup.logOnly")}
          subtitle={t("setup.logOnlyDetail")}
          {...bind("logOnly")}
        />
        {!values.logOnly && <VoiceOptions bind={bind} />}
      </Section>
      {!values.logOnly && (
        <ReferenceOptions
          {...bindRecalled("against")}
          track={track}
          vehicleName={values.vehicleName}
        />
      )}
      <Section title={t("setup.cockpit")}>
        {!values.logOnly && <PracticeOption {...setup.practice} track={track} />}
        <FieldsOption {...bind("fields")} />
        <AlarmsOption {...bindRecalled("alarmLimits")} />
      </Section>
      <RaceOptions {...bindRecalled("race")} />
      <Section title={t("setup.extras")}>
        <CameraOption {...bind("camera")} />
        <StreamingOption {...bind("liveStream")} />
      </Section>
    </Screen>
  );
};
