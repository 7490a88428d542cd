// A GoPro serves its videos over plain HTTP, which Android refuses unless the address is named.
const { withApplicationXml } = require("./androidXml.js");

const CAMERA_ONLY = `<network-security-config>
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">10.5.5.9</domain>
  </domain-config>
</network-security-config>`;

// A development build loads its JavaScript over plain HTTP.
const ANYWHERE = `<network-security-config>
  <base-config cleartextTrafficPermitted="true"/>
</network-security-config>`;

module.exports = (config) =>
  withApplicationXml(config, "android:networkSecurityConfig", "network_security", {
    main: CAMERA_ONLY,
    debug: ANYWHERE,
    debugOptimized: ANYWHERE,
  });
