import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
    ChipGroup,
    QueryContent,
    SecondaryText,
    SectionHeader,
    VirtualList,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { hasUnfinishedAssignment } from "../../utils/tasks";
import { getSlotResult } from "../../utils/workList";
import TaskVoterRow from "./TaskVoterRow";
import { useTaskVoters } from "./useTaskVoters";

const COMPLETION_OPTIONS = [
    { value: undefined, label: "All" },
    { value: false, label: "To do" },
    { value: true, label: "Logged" },
];

/** The scrolling body of the task detail: `children`, and then the result of each voter. */
const TaskVoterList = ({ task, onRefreshTask, children }) => {
    const navigation = useNavigation();
    const { user, isManager } = useCampaign();
    const [isCompleted, setIsCompleted] = useState();
    const query = useTaskVoters(task, { isCompleted });
    const hasVoters = task.voterCount > 0;

    const refreshProps = usePullToRefresh(() => {
        query.refetch();
        return onRefreshTask();
    });

    const openVoter = ({ voter, assigneeId }) => {
        const isOnOwnList =
            hasUnfinishedAssignment(task, user.id) && (assigneeId ?? user.id) === user.id;
        navigation.navigate("VoterDetail", {
            voterId: voter.id,
            taskId: isOnOwnList ? task.id : undefined,
        });
    };

    const voterHeader = (
        <>
            <SectionHeader title={isManager ? "Voters" : "Your voters"} />
            <ChipGroup
                label="Voter progress"
                options={COMPLETION_OPTIONS}
                value={isCompleted}
                onChange={setIsCompleted}
            />
        </>
    );
    const emptyState = (
        <QueryContent query={query} errorTitle="Couldn't load voters">
            {() => (
                <SecondaryText>
                    {isCompleted ? "No results logged yet." : "No voters left to contact."}
                </SecondaryText>
            )}
        </QueryContent>
    );

    return (
        <VirtualList
            items={query.data?.items ?? []}
            getItemKey={(item) => item.voter.id}
            renderItem={(item) => (
                <TaskVoterRow
                    voter={item.voter}
                    result={item.result ?? getSlotResult(item)}
                    onPress={() => openVoter(item)}
                />
            )}
            header={
                <>
                    {children}
                    {hasVoters ? voterHeader : null}
                </>
            }
            emptyState={hasVoters ? emptyState : null}
            {...query.listProps}
            {...refreshProps}
        />
    );
};

export default TaskVoterList;
