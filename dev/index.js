import { registerRootComponent } from "expo";
import { DevApp } from "./DevApp";
import { createDevEnvironment } from "./devEnvironment";
import { SCENARIO_SECTIONS } from "./scenarios/scenarioSections";

const environment = createDevEnvironment();

const SimulatedApp = () => (
  <DevApp environment={environment} scenarioSections={SCENARIO_SECTIONS} />
);

registerRootComponent(SimulatedApp);
