import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { HeaderAction, NoticeBanner, Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useStableCallback } from "../../hooks/useStableCallback";
import { getTaskMethod, isPhoneTaskType } from "../../utils/tasks";
import { fillScript, joinScriptSegments } from "../../utils/taskScripts";
import { formatQuantity } from "../../utils/text";
import { hideToast } from "../../utils/toasts";
import { countCompletedSlots, findHousemates } from "../../utils/workList";
import ScriptCard from "../tasks/ScriptCard";
import TaskProgressMeter from "../tasks/TaskProgressMeter";
import CurrentVoterCard from "./CurrentVoterCard";
import { NO_ANSWER, TEXT_SENT } from "./outcomes";
import PhoneAction from "./PhoneAction";
import ResultPanel from "./ResultPanel";
import SummaryActions from "./SummaryActions";
import TapLock from "./TapLock";
import { useDoubleTapGuard } from "./useDoubleTapGuard";
import { useResultRecorder } from "./useResultRecorder";
import { useWorkPosition } from "./useWorkPosition";
import WorkListSheet from "./WorkListSheet";
import WorkSummary from "./WorkSummary";

// Below this window height per unit of font scale, a fixed panel would hide the voter.
const MIN_HEIGHT_FOR_FIXED_PANEL = 560;

/**
 * Works through a non-empty `workList`, one voter at a time.
 * @param {object} props
 * @param {number} props.unsavedCount The assignee's voters that exceed the device's storage budget.
 */
const WorkSession = ({ task, workList, unsavedCount }) => {
    const navigation = useNavigation();
    const { campaign, user } = useCampaign();
    const { height, fontScale } = useWindowDimensions();
    const [isListVisible, setIsListVisible] = useState(false);
    const scrollRef = useRef(null);
    const position = useWorkPosition(workList, task.type);
    const recordResult = useResultRecorder(task);
    const { isLocked, runGuarded } = useDoubleTapGuard();

    const { currentSlot } = position;
    const voter = currentSlot?.voter;
    const housemates = currentSlot ? findHousemates(workList, currentSlot, task.type) : [];
    const completedCount = countCompletedSlots(workList);
    const isPanelFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_PANEL;

    useEffect(() => {
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [voter?.id]);

    // The next voter appears before the storage write ends. A failed write restores the position.
    const recordOutcome = (outcome) => {
        const slots = outcome === NO_ANSWER ? [currentSlot, ...housemates] : [currentSlot];
        position.advancePastSlots(slots, { isRecorded: true });
        recordResult({
            voters: slots.map((slot) => slot.voter),
            outcome,
            onWithdrawn: position.restorePosition,
            onRetry: () => recordOutcome(outcome),
        });
    };

    const skipDoor = () =>
        position.advancePastSlots([currentSlot, ...housemates], { isRecorded: false });

    const openVoterScreen = (screenName, params) => {
        position.advanceOnCompletion();
        navigation.navigate(screenName, { voterId: voter.id, taskId: task.id, ...params });
    };

    const openList = () => {
        // The Undo toast would cover rows in the middle of the sheet.
        hideToast();
        setIsListVisible(true);
    };

    // Stable handlers keep ResultPanel from re-rendering on each tap.
    const handleResultPress = useStableCallback((outcome) =>
        runGuarded(() => recordOutcome(outcome)),
    );
    const handleSkipPress = useStableCallback(() => runGuarded(skipDoor));
    const handleDetailsPress = useStableCallback(() =>
        openVoterScreen("LogOutreach", { method: getTaskMethod(task) }),
    );

    const renderVoter = () => {
        const scriptSegments = fillScript(task.script, { voter, user, campaign });
        return (
            <>
                <CurrentVoterCard
                    slot={currentSlot}
                    housemates={housemates}
                    isCanvass={task.type === "canvass"}
                    onOpenVoter={() => openVoterScreen("VoterDetail")}
                    onSelectHousemate={position.moveToSlot}
                >
                    {isPhoneTaskType(task.type) ? (
                        <PhoneAction
                            voter={voter}
                            taskType={task.type}
                            textBody={joinScriptSegments(scriptSegments)}
                            onTextSent={() => runGuarded(() => recordOutcome(TEXT_SENT))}
                        />
                    ) : null}
                </CurrentVoterCard>
                <ScriptCard segments={scriptSegments} />
            </>
        );
    };

    const buttons = currentSlot ? (
        <ResultPanel
            taskType={task.type}
            onRecord={handleResultPress}
            onAddDetails={handleDetailsPress}
            onSkip={handleSkipPress}
        />
    ) : (
        <SummaryActions
            taskId={task.id}
            skippedCount={workList.length - completedCount}
            unsavedCount={unsavedCount}
            onRevisitSkipped={() => runGuarded(position.revisitSkippedVoters)}
        />
    );
    const actions = <TapLock isLocked={isLocked}>{buttons}</TapLock>;
    const listAction = (
        <HeaderAction icon="format-list-bulleted" label="Show all voters" onPress={openList} />
    );

    return (
        <Screen
            scrollRef={scrollRef}
            header={<ScreenHeader navigationIcon="close" title={task.title} actions={listAction} />}
            footer={isPanelFixed ? actions : null}
        >
            <TaskProgressMeter progress={{ completedCount, voterCount: workList.length }} />
            {currentSlot ? renderVoter() : <WorkSummary workList={workList} />}
            {unsavedCount > 0 ? (
                <NoticeBanner
                    icon="cellphone-arrow-down"
                    message={`${formatQuantity(unsavedCount, "more voter")} in this task didn't fit on your phone. Finish tasks that are due sooner to make room.`}
                />
            ) : null}
            {isPanelFixed ? null : actions}
            {isListVisible ? (
                <WorkListSheet
                    workList={workList}
                    currentSlot={currentSlot}
                    onSelect={(slot) => runGuarded(() => position.moveToSlot(slot))}
                    onDismiss={() => setIsListVisible(false)}
                />
            ) : null}
        </Screen>
    );
};

export default WorkSession;
