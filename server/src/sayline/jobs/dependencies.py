from typing import Annotated

from sayline.dependencies import depend_on_state
from sayline.jobs.queue import JobQueue

JobQueueDep = Annotated[JobQueue, depend_on_state("job_queue")]
