import { ToolScreen } from '../ToolScreen';
import { JobActions } from './JobActions';
import { getJobHeading, JobResultNotice } from './JobNotices';

/** A running or ended `job`, with its result and actions around `children`. */
export function JobScreen({ job, status, children, ...props }) {
  return (
    <ToolScreen
      status={{ ...status, isLoaded: true }}
      heading={getJobHeading(job)}
      footer={<JobActions job={job} status={status} />}
      {...props}
    >
      <JobResultNotice job={job} serverName={status.serverName} />
      {children}
    </ToolScreen>
  );
}
