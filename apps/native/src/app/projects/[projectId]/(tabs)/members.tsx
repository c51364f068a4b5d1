import { MemberList } from "@/components/members/member-list";

export default function MembersScreen() {
  return <MemberList />;
}
