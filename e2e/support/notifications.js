const getBell = (page) => page.getByRole("button", { name: /^Notifications/ });

/** Returns the alerts that the fake push service has presented. */
const getPresentedAlerts = (page) =>
    page.evaluate(() => window.devServices.push.presentedNotifications);

/** Assigns a task without voters to the team's volunteer. */
const assignTask = (team, overrides) =>
    team.manager.sendRequest("POST", "/tasks", {
        electionId: team.election.id,
        title: "Staff the farmers market table",
        type: "event",
        assigneeIds: [team.volunteer.user.id],
        ...overrides,
    });

const updateElection = ({ manager, election }, changes) =>
    manager.sendRequest("PUT", `/elections/${election.id}`, { ...election, ...changes });

module.exports = { assignTask, getBell, getPresentedAlerts, updateElection };
