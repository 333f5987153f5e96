{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button %}
{% block content %}
{% for conversation in conversations %}
<div style="margin: 12px 0; padding: 6px 16px; background: #F4F6FA; border-radius: 14px;">
  <p style="margin: 8px 0;">
    <a href="{{ public_url }}/conversations/{{ conversation.id }}/open" style="color: #16233F; font-weight: 700;">{{ conversation.group_name or conversation.previews[0].sender_name }}</a>
    <span style="color: #586784;">· {{ conversation.message_count }} unread</span>
  </p>
  {% for preview in conversation.previews %}
  <p style="margin: 8px 0;">
    {% if conversation.group_name %}<span style="color: #586784;">{{ preview.sender_name }}:</span>{% endif %}
    {{ preview.text }}
  </p>
  {% endfor %}
</div>
{% else %}
<p>Verify your email address in the app to see previews here.</p>
{% endfor %}
{{ render_button("Read and reply", public_url ~ "/conversations/" ~ first_conversation_id ~ "/open") }}
{% endblock %}
