<!-- The rules of data_extraction_rules.xml, for Android 11 and older. -->
<full-backup-content>
    <include domain="database" path="." />
</full-backup-content>
