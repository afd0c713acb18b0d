export const INSTALLATION_SCENARIOS = {
  "Reset the install": ({ resetInstallation }) => resetInstallation(),
  "Pause time": ({ clock }) => clock.setSpeed(0),
  "Real time": ({ clock }) => clock.setSpeed(1),
  "Fast-forward": ({ clock }) => clock.setSpeed(20),
};
