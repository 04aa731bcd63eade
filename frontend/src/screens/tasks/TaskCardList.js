import { QueryContent, SkeletonCards, VirtualList } from "../../components";
import TaskCard from "./TaskCard";

/** Every state of a task list. `query` has the shape that `usePagedQuery` returns. */
const TaskCardList = ({ query, isPersonal, emptyState, ...listProps }) => (
    <QueryContent
        query={query}
        errorTitle="Couldn't load tasks"
        skeleton={<SkeletonCards />}
        isEmpty={({ items }) => items.length === 0}
        emptyState={emptyState}
    >
        {({ items }) => (
            <VirtualList
                variant="cards"
                items={items}
                renderItem={(task) => <TaskCard task={task} isPersonal={isPersonal} />}
                {...query.listProps}
                {...listProps}
            />
        )}
    </QueryContent>
);

export default TaskCardList;
