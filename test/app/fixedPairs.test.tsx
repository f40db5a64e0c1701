import { screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { launchWithSessions } from "../launchApp";
import { listLabels, listTexts } from "../screenQueries";
import {
  openPlayerSettings,
  playRounds,
  pressButton,
  pressButtons,
  selectOption,
} from "../userActions";

const SESSION = buildSession({ mode: "mixed", courtCount: 2 });

async function choosePartner(label: string, optionName: string) {
  await openPlayerSettings(label);
  await selectOption(optionName);
  await pressButtons("Close", "Close");
}

describe("a pair set before the first round", () => {
  beforeEach(async () => {
    await launchWithSessions(SESSION);
    await choosePartner("P1", "P8 (woman)");
  });

  test("plays together in every round", async () => {
    await playRounds(3);

    await pressButton("Rounds");

    expect(listLabels(/P1 \(man\) and P8 \(woman\) \(fixed pair\)/)).toHaveLength(3);
  });

  test("is marked on the court", async () => {
    await playRounds(1);

    expect(screen.getByRole("img", { name: "fixed pair" })).toBeVisible();
  });

  test("is not offered to another player, and neither is their own gender", async () => {
    await openPlayerSettings("P2");

    expect(listLabels(/^P\d \(/)).toEqual(["P5 (woman)", "P6 (woman)", "P7 (woman)"]);
  });

  test("can be replaced later, as Round History shows", async () => {
    await playRounds(1);
    await choosePartner("P8", "No fixed partner");
    await choosePartner("P2", "P5 (woman)");
    await playRounds(1);

    await pressButton("Rounds");

    expect(listTexts(/after round/)).toEqual([
      "P2 and P5 became a fixed pair after round 1",
      "P1 and P8 ended their fixed pair after round 1",
    ]);
  });
});

test("is not offered in Singles", async () => {
  await launchWithSessions(buildSession({ mode: "singles" }));

  await openPlayerSettings("P1");

  expect(listTexts(/^(Name|Fixed partner)$/)).toEqual(["Name"]);
});
